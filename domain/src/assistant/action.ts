import type { Permission } from '../team/member';

export const ACTION_PERMISSIONS = {
  update_order: 'orders',
  create_appointment: 'appointments',
  move_appointment: 'appointments',
  send_message: 'inbox',
} as const satisfies Record<string, Permission>;

export type AssistantActionKind = keyof typeof ACTION_PERMISSIONS;
export type AssistantActionState = 'proposed' | 'confirmed' | 'cancelled' | 'done' | 'failed';

export interface AssistantAction {
  userId: string;
  projectId: string;
  kind: AssistantActionKind;
  payload: Record<string, unknown>;
  state: AssistantActionState;
  createdAt: Date;
  expiresAt: Date;
}
