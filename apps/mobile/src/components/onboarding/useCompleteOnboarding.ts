import { completeOnboarding } from '@upbow/shared/repository';

import { useFormatters, useStores } from '@/providers';

/** Returns the function that stores the previewed choices and creates the default areas. */
export function useCompleteOnboarding(): () => Promise<void> {
  const { language } = useFormatters();
  const { repository, settingsPreview } = useStores();

  return async () => {
    await completeOnboarding(repository, { ...settingsPreview.getState(), language });
    settingsPreview.setState({}, true);
  };
}
