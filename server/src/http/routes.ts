import type { ServerContext } from '../context';
import { registerAppointmentRoutes } from '../features/appointments/routes';
import { registerStaffAppointmentRoutes } from '../features/appointments/staffRoutes';
import { requireAuthentication, requireStaff } from '../features/auth/access';
import {
  registerSignInRoutes,
  registerSignOutRoute,
} from '../features/auth/routes';
import { registerHealthRoute } from '../features/health/routes';
import { registerProfileRoutes } from '../features/profile/routes';
import {
  registerServiceRoutes,
  registerStaffServiceRoutes,
} from '../features/services/routes';
import { registerSlotRoutes } from '../features/slots/routes';
import { registerStaffMemberRoutes } from '../features/staffMembers/routes';
import {
  registerStaffStudioRoutes,
  registerStudioRoutes,
} from '../features/studio/routes';
import { limitRequestRate } from './rateLimit';
import type { Server } from './server';

function registerPublicRoutes(server: Server, context: ServerContext): void {
  registerHealthRoute(server, context);
  registerSignInRoutes(server, context);
  registerStudioRoutes(server, context);
}

function registerClientRoutes(server: Server, context: ServerContext): void {
  registerAppointmentRoutes(server, context);
  registerProfileRoutes(server, context);
  registerServiceRoutes(server, context);
  registerSignOutRoute(server, context);
  registerSlotRoutes(server, context);
}

function registerStaffRoutes(server: Server, context: ServerContext): void {
  registerStaffAppointmentRoutes(server, context);
  registerStaffMemberRoutes(server, context);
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
