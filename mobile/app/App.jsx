import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { SafeAreaProvider } from "react-native-safe-area-context";
import RecoveryCodeDialog from "../components/account/RecoveryCodeDialog";
import { ErrorBoundary } from "../components/shared";
import { ConfirmHost, KeyboardProvider, ToastHost } from "../components/ui";
import { persistOptions, queryClient } from "../services/queryCache";
import RootNavigator from "./RootNavigator";
import ThemeProvider from "./ThemeProvider";
import { useLaunch } from "./useLaunch";

export default function App() {
	const isReady = useLaunch();
	if (!isReady) return null;

	return (
		<SafeAreaProvider>
			<KeyboardProvider>
				<ThemeProvider>
					<ErrorBoundary>
						<PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
							<RootNavigator />
						</PersistQueryClientProvider>
					</ErrorBoundary>
					<RecoveryCodeDialog />
					<ConfirmHost />
					<ToastHost />
				</ThemeProvider>
			</KeyboardProvider>
		</SafeAreaProvider>
	);
}
