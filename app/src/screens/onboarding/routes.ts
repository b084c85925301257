import { SetupScreen } from './SetupScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type OnboardingParamList = { Welcome: undefined; Setup: undefined };

export const onboardingScreens = { Welcome: WelcomeScreen, Setup: SetupScreen };
