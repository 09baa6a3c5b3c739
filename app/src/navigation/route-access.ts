import { CUSTOMER_ACCESS, hasAccess, type Principal, type ProjectAccess, type ProjectType } from '@tafaddal/domain';
import type { RouteName, TabName } from './routes';

interface RouteRequirement {
  access: ProjectAccess;
  projectType?: ProjectType;
}

/** Null marks a route that needs no project. */
const ROUTE_REQUIREMENTS: Record<RouteName, RouteRequirement | null> = {
  Tabs: { access: 'member' },
  Conversations: { access: 'inbox' },
  Conversation: { access: 'inbox' },
  Customers: { access: CUSTOMER_ACCESS },
  Customer: { access: CUSTOMER_ACCESS },
  Waiting: { access: 'inbox' },
  Orders: { access: 'orders', projectType: 'shop' },
  Calendar: { access: 'appointments', projectType: 'clinic' },
  Assistant: { access: 'member' },
  Analytics: { access: 'analytics' },
  Performance: { access: 'analytics' },
  Settings: { access: 'member' },
  Profile: null,
  BusinessSettings: { access: 'settings' },
  Catalog: { access: 'settings' },
  SavedReplies: { access: 'settings' },
  Faq: { access: 'settings' },
  UnansweredQuestions: { access: 'settings' },
  Channels: { access: 'settings' },
  AiSettings: { access: 'settings' },
  AiActivity: { access: 'settings' },
  AiConsent: { access: 'owner' },
  Team: { access: 'team' },
  Storage: { access: 'owner' },
  AuditLog: { access: 'team' },
  Invitations: null,
  CreateProject: null,
  NotFound: null,
};

const TAB_NAMES: TabName[] = ['Conversations', 'Waiting', 'Orders', 'Calendar', 'Assistant', 'Analytics'];

type RouteSession = { member: Principal; project: { type: ProjectType } } | null;

/** False for a route of the other project type, which no permission can open. */
export function hasRoute(session: RouteSession, routeName: RouteName): boolean {
  const projectType = ROUTE_REQUIREMENTS[routeName]?.projectType;
  return !projectType || projectType === session?.project.type;
}

export function canOpenRoute(session: RouteSession, routeName: RouteName): boolean {
  const requirement = ROUTE_REQUIREMENTS[routeName];
  if (!requirement) return true;
  if (!session || !hasRoute(session, routeName)) return false;
  return hasAccess(session.member, requirement.access);
}

export function getPermittedTabs(session: RouteSession): TabName[] {
  return TAB_NAMES.filter((tabName) => canOpenRoute(session, tabName));
}
