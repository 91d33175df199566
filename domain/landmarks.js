// A map with no tiles shows these places, so that users can tell where they are. The coordinates
// are model-written and good to a few hundred metres, which is not enough to place a shop.
import { distanceBetween } from "./distance.js";

/** In each group the better known come first, and win when two labels would overlap. */
const PLACES = {
	seoul: [
		["서울시청", "Seoul City Hall", 37.5663, 126.9779],
		["강남역", "Gangnam Stn", 37.4979, 127.0276],
		["홍대입구", "Hongdae", 37.5572, 126.9245],
		["잠실", "Jamsil", 37.5133, 127.1001],
		["여의도", "Yeouido", 37.5216, 126.9242],
		["건대입구", "Konkuk Univ.", 37.5404, 127.0692],
		["이태원", "Itaewon", 37.5345, 126.9946],
		["노원", "Nowon", 37.6553, 127.0613],
		["신림", "Sillim", 37.4842, 126.9297],
		["서울역", "Seoul Stn", 37.5547, 126.9707],
		["명동", "Myeongdong", 37.5609, 126.9863],
		["종로3가", "Jongno 3-ga", 37.5704, 126.9921],
		["동대문", "Dongdaemun", 37.5714, 127.0098],
		["대학로", "Daehangno", 37.5822, 127.0019],
		["신촌", "Sinchon", 37.5552, 126.9369],
		["합정", "Hapjeong", 37.5495, 126.9139],
		["공덕", "Gongdeok", 37.5443, 126.9516],
		["용산", "Yongsan", 37.5299, 126.9648],
		["성수", "Seongsu", 37.5446, 127.0559],
		["왕십리", "Wangsimni", 37.5612, 127.0371],
		["청량리", "Cheongnyangni", 37.5802, 127.047],
		["수유", "Suyu", 37.638, 127.0257],
		["연신내", "Yeonsinnae", 37.619, 126.921],
		["상암", "Sangam", 37.5794, 126.8903],
		["압구정로데오", "Apgujeong Rodeo", 37.5274, 127.0405],
		["신사", "Sinsa", 37.5163, 127.0203],
		["선릉", "Seolleung", 37.5045, 127.049],
		["삼성", "Samseong", 37.5088, 127.0631],
		["교대", "Gyodae", 37.4934, 127.0141],
		["고속터미널", "Bus Terminal", 37.5049, 127.0049],
		["양재", "Yangjae", 37.4841, 127.0346],
		["사당", "Sadang", 37.4766, 126.9816],
		["노량진", "Noryangjin", 37.5142, 126.9425],
		["영등포", "Yeongdeungpo", 37.5157, 126.9076],
		["구로디지털단지", "Guro Digital Complex", 37.4853, 126.9015],
		["목동", "Mokdong", 37.5261, 126.8645],
		["마곡", "Magok", 37.5602, 126.8254],
		["천호", "Cheonho", 37.5386, 127.1236],
		["문정", "Munjeong", 37.4859, 127.1225],
	],
	capitalArea: [
		["인천 구월동", "Incheon Guwol", 37.4494, 126.701],
		["수원역", "Suwon Stn", 37.2659, 127.0001],
		["부평", "Bupyeong", 37.4895, 126.7245],
		["송도", "Songdo", 37.3925, 126.639],
		["판교", "Pangyo", 37.3948, 127.1112],
		["일산", "Ilsan", 37.6595, 126.7733],
		["부천", "Bucheon", 37.484, 126.7827],
		["안양 범계", "Anyang Beomgye", 37.3898, 126.9508],
		["안산 중앙", "Ansan Jungang", 37.316, 126.8386],
		["의정부", "Uijeongbu", 37.7385, 127.0459],
		["구리", "Guri", 37.6033, 127.1433],
		["용인 수지", "Yongin Suji", 37.3226, 127.0951],
		["동탄", "Dongtan", 37.2003, 127.0957],
		["평택", "Pyeongtaek", 36.9907, 127.0852],
	],
	chungcheongGangwon: [
		["대전 둔산", "Daejeon Dunsan", 36.3504, 127.3845],
		["대전역", "Daejeon Stn", 36.3323, 127.4343],
		["세종", "Sejong", 36.48, 127.289],
		["청주 성안길", "Cheongju Seongan-gil", 36.6345, 127.489],
		["천안 신부동", "Cheonan Sinbu", 36.819, 127.1565],
		["강릉", "Gangneung", 37.754, 128.8985],
		["춘천 명동", "Chuncheon Myeongdong", 37.8795, 127.7278],
		["원주", "Wonju", 37.3422, 127.9202],
		["속초", "Sokcho", 38.2045, 128.5902],
	],
	gyeongsang: [
		["부산 서면", "Busan Seomyeon", 35.1578, 129.0592],
		["대구 동성로", "Daegu Dongseong-ro", 35.869, 128.5955],
		["해운대", "Haeundae", 35.1631, 129.1589],
		["광안리", "Gwangalli", 35.1532, 129.1187],
		["남포동", "Nampo-dong", 35.098, 129.0324],
		["부산대", "Pusan Nat'l Univ.", 35.2297, 129.0894],
		["동대구역", "Dongdaegu Stn", 35.8793, 128.6284],
		["울산 삼산", "Ulsan Samsan", 35.5391, 129.338],
		["창원 상남", "Changwon Sangnam", 35.2224, 128.6832],
		["포항", "Pohang", 36.037, 129.3655],
		["경주 황리단길", "Gyeongju Hwangnidan-gil", 35.8372, 129.2098],
		["구미", "Gumi", 36.1284, 128.3309],
		["진주", "Jinju", 35.1928, 128.0846],
	],
	jeollaJeju: [
		["광주 충장로", "Gwangju Chungjang-ro", 35.1481, 126.9158],
		["제주시청", "Jeju City Hall", 33.4996, 126.5312],
		["전주 한옥마을", "Jeonju Hanok Village", 35.815, 127.153],
		["광주 상무지구", "Gwangju Sangmu", 35.1525, 126.8513],
		["여수", "Yeosu", 34.74, 127.736],
		["목포", "Mokpo", 34.7913, 126.3866],
		["서귀포", "Seogwipo", 33.2496, 126.5636],
	],
};

/** Each landmark is `{ name: { ko, en }, region, lat, lng }`. */
export const LANDMARKS = Object.entries(PLACES).flatMap(([region, places]) =>
	places.map(([ko, en, lat, lng]) => ({ name: { ko, en }, region, lat, lng })),
);

/** The course of the Han river through Seoul, with a point at each bridge from Paldang to Ilsan. */
export const HAN_RIVER = {
	widthM: 600,
	course: [
		[37.547, 127.238],
		[37.587, 127.195],
		[37.578, 127.161],
		[37.569, 127.131],
		[37.545, 127.113],
		[37.534, 127.104],
		[37.524, 127.092],
		[37.5225, 127.078],
		[37.526, 127.064],
		[37.53, 127.057],
		[37.537, 127.035],
		[37.536, 127.021],
		[37.527, 127.013],
		[37.5155, 126.996],
		[37.5105, 126.982],
		[37.517, 126.958],
		[37.527, 126.945],
		[37.5335, 126.936],
		[37.5375, 126.925],
		[37.543, 126.903],
		[37.552, 126.891],
		[37.57, 126.861],
		[37.588, 126.827],
		[37.598, 126.81],
		[37.613, 126.792],
		[37.651, 126.717],
	].map(([lat, lng]) => ({ lat, lng })),
};

/** The `landmark` nearest to `point`, and the `distanceM` from it. */
export function nearestLandmark(point) {
	const landmark = LANDMARKS.reduce((best, other) =>
		distanceBetween(other, point) < distanceBetween(best, point) ? other : best,
	);
	return {
		landmark,
		distanceM: distanceBetween(landmark, point),
	};
}
