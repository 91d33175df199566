import { Component } from "react";
import { reportCrash } from "../../services/crashService";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { Button, EmptyState, View } from "../ui";

function Crashed({ onRetry }) {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.page}>
			<EmptyState
				icon="warning-outline"
				title={t("common.crash.title")}
				hint={t("common.crash.hint")}
			>
				<Button label={t("common.retry")} onPress={onRetry} />
			</EmptyState>
		</View>
	);
}

export default class ErrorBoundary extends Component {
	state = { crashed: false };

	static getDerivedStateFromError() {
		return { crashed: true };
	}

	componentDidCatch(error) {
		reportCrash(error);
	}

	render() {
		if (!this.state.crashed) return this.props.children;
		return <Crashed onRetry={() => this.setState({ crashed: false })} />;
	}
}

const useStyles = makeStyles(({ colors }) => ({
	page: { flex: 1, justifyContent: "center", backgroundColor: colors.page },
}));
