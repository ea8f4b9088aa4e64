import type { ServerContext } from '../context';
import { registerAccountRoutes } from '../features/account/routes';
import { registerAppointmentRoutes } from '../features/appointments/routes';
import { registerStaffAppointmentRoutes } from '../features/appointments/staffRoutes';
import { requireAuthentication, requireStaff } from '../features/auth/access';
import {
  registerSignInRoutes,
  registerSignOutRoute,
} from '../features/auth/routes';
import { registerBrowTryOnRoutes } from '../features/browTryOns/routes';
import { registerChatRoutes } from '../features/chat/routes';
import { registerStaffClientRoutes } from '../features/clients/routes';
import { registerFamilyRoutes } from '../features/family/routes';
import { registerStaffFaqRoutes } from '../features/faq/routes';
import { registerHealthRoute } from '../features/health/routes';
import { registerNotificationRoutes } from '../features/notifications/routes';
import { registerPatchTestRoutes } from '../features/patchTests/routes';
import {
  registerReviewRoutes,
  registerStaffReviewRoutes,
} from '../features/reviews/routes';
import {
  registerRewardsRoutes,
  registerStaffRewardsRoutes,
} from '../features/rewards/routes';
import { registerScheduleRoutes } from '../features/schedule/routes';
import {
  registerServiceRoutes,
  registerStaffServiceRoutes,
} from '../features/services/routes';
import {
  registerSlotRoutes,
  registerStaffSlotRoutes,
} from '../features/slots/routes';
import { registerStaffMemberRoutes } from '../features/staffMembers/routes';
import {
  registerStaffStudioRoutes,
  registerStudioRoutes,
} from '../features/studio/routes';
import { registerSuggestionRoutes } from '../features/suggestions/routes';
import { registerWaitlistRoutes } from '../features/waitlist/routes';
import { limitRequestRate } from './rateLimit';
import type { Server } from './server';

export function registerPublicRoutes(
  server: Server,
  context: ServerContext,
): void {
  registerHealthRoute(server, context);
  registerSignInRoutes(server, context);
  registerStudioRoutes(server, context);
}

export function registerClientRoutes(
  server: Server,
  context: ServerContext,
): void {
  registerAppointmentRoutes(server, context);
  registerAccountRoutes(server, context);
  registerBrowTryOnRoutes(server, context);
  registerChatRoutes(server, context);
  registerFamilyRoutes(server, context);
  registerNotificationRoutes(server, context);
  registerReviewRoutes(server, context);
  registerRewardsRoutes(server, context);
  registerServiceRoutes(server, context);
  registerSignOutRoute(server, context);
  registerSlotRoutes(server, context);
  registerSuggestionRoutes(server, context);
  registerWaitlistRoutes(server, context);
}

export function registerStaffRoutes(
  server: Server,
  context: ServerContext,
): void {
  registerStaffAppointmentRoutes(server, context);
  registerPatchTestRoutes(server, context);
  registerScheduleRoutes(server, context);
  registerStaffClientRoutes(server, context);
  registerStaffFaqRoutes(server, context);
  registerStaffMemberRoutes(server, context);
  registerStaffReviewRoutes(server, context);
  registerStaffRewardsRoutes(server, context);
  registerStaffSlotRoutes(server, context);
  registerStaffServiceRoutes(server, context);
  registerStaffStudioRoutes(server, context);
}

/** A scope's hooks guard every route inside it, so no route checks the token or the role itself. */
export function registerRoutes(server: Server, context: ServerContext): void {
  server.register(async publicScope =>
    registerPublicRoutes(publicScope, context),
  );

  server.register(async authenticatedScope => {
    requireAuthentication(authenticatedScope, context);
    await limitRequestRate(authenticatedScope);
    registerClientRoutes(authenticatedScope, context);

    authenticatedScope.register(async staffScope => {
      staffScope.addHook('onRequest', requireStaff);
      registerStaffRoutes(staffScope, context);
    });
  });
}
