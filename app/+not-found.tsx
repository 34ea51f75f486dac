import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { STAGE_PATHS, useAppStage } from '@/hooks/useAppStage';

export default function NotFoundScreen(): ReactElement {
  return <Redirect href={STAGE_PATHS[useAppStage()]} />;
}
