import { accountRoutes } from '../account/account.routes';
import { authRoutes } from '../auth/auth.routes';
import { billingRoutes } from '../billing/billing.routes';
import { favoriteRoutes } from '../favorites/favorite.routes';
import { feedbackRoutes } from '../feedback/feedback.routes';
import { healthRoutes } from '../health/health.routes';
import { profileRoutes } from '../profile/profile.routes';
import { scanRoutes } from '../scans/scan.routes';
import { scanUploadRoutes } from '../scans/scanUpload.routes';
import { syncRoutes } from '../sync/sync.routes';
import type { RoutePlugin } from './routePlugin';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  profileRoutes,
  scanUploadRoutes,
  scanRoutes,
  billingRoutes,
  favoriteRoutes,
  feedbackRoutes,
  syncRoutes,
];
