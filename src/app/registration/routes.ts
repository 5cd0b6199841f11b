import type { OwnRequestKind, RequestKind } from '@/domain/requests/request';

import type { RouteOptions } from '../shell/routeOptions';

export type RegistrationRoutes = {
  Registration: undefined;
  RequestForm: { kind: OwnRequestKind };
  RequestSent: { kind: RequestKind };
  MyRequests: undefined;
  ConsentText: undefined;
};

export const registrationRoutes: RouteOptions<RegistrationRoutes> = {
  Registration: {},
  RequestForm: {},
  RequestSent: { animation: 'fade' },
  MyRequests: {},
  ConsentText: {},
};
