import { Banner } from "../ui";
import DeniedBanner from "./DeniedBanner";

/** Shows the `problem` of `useMyPosition`, if there is one. */
export default function PositionProblem({ problem }) {
	if (!problem) return null;
	if (problem.isDenied) return <DeniedBanner />;
	return <Banner icon="location-outline" message={problem.message} />;
}
