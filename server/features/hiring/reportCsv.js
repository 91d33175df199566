import { koreanDate } from "@local-part-time-job/domain";
import { toCsv } from "./csv.js";

const COLUMNS = {
	month: { ko: "월", en: "Month" },
	shopName: { ko: "가게", en: "Shop" },
	title: { ko: "공고", en: "Post" },
	publishedOn: { ko: "게시일", en: "Published" },
	hourlyWage: { ko: "시급(원)", en: "Hourly wage (won)" },
	views: { ko: "조회", en: "Views" },
	applications: { ko: "지원", en: "Applications" },
	offers: { ko: "제안", en: "Offers" },
	hires: { ko: "채용", en: "Hires" },
	minutesToFirstApplicant: { ko: "첫 지원까지(분)", en: "Minutes to first applicant" },
	minutesToHire: { ko: "채용까지(분)", en: "Minutes to hire" },
	plannedCost: { ko: "예정 인건비(원)", en: "Planned labour cost (won)" },
	monthlyBudget: { ko: "월 예산(원)", en: "Monthly budget (won)" },
	notSpent: { ko: "쓰지 않은 광고비(원)", en: "Advert fees not spent (won)" },
	linkViews: { ko: "링크 조회", en: "Views from links" },
};

const TOTAL = { ko: "합계 (시간은 중간값)", en: "Total (times are medians)" };

/** Writes a row for each post, and then a row of totals. */
export function reportAsCsv({ posts, ...report }, language) {
	const rows = posts.map((post) => ({
		...post,
		month: report.month,
		shopName: report.shopName,
		publishedOn: post.publishedAt && koreanDate(post.publishedAt),
	}));
	return toCsv([...rows, { ...report, title: TOTAL[language] }], COLUMNS, language);
}
