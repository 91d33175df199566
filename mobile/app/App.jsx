import { QueryClientProvider } from "@tanstack/react-query";
import { SafeAreaProvider } from "react-native-safe-area-context";
import RecoveryCodeDialog from "../components/account/RecoveryCodeDialog";
import { ErrorBoundary } from "../components/shared";
import { ConfirmHost, KeyboardProvider, ToastHost } from "../components/ui";
import { queryClient } from "../services/queryCache";
import { TranslationProvider } from "../src/locales/useTranslation";
import RootNavigator from "./RootNavigator";
import ThemeProvider from "./ThemeProvider";
import { useLaunch } from "./useLaunch";

function Launched() {
	return (
		<KeyboardProvider>
			<TranslationProvider>
				<ThemeProvider>
					<ErrorBoundary>
						<QueryClientProvider client={queryClient}>
							<RootNavigator />
						</QueryClientProvider>
					</ErrorBoundary>
					<RecoveryCodeDialog />
					<ConfirmHost />
					<ToastHost />
				</ThemeProvider>
			</TranslationProvider>
		</KeyboardProvider>
	);
}

export default function App() {
	const isReady = useLaunch();
	// The provider draws nothing until it has measured, so it does that while the stores are read.
	return <SafeAreaProvider>{isReady && <Launched />}</SafeAreaProvider>;
}
