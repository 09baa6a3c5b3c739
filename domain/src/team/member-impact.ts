/** What a member leaves behind when they lose access. */
export interface MemberImpact {
  conversationCount: number;
  appointmentCount: number;
  /** Connected channels whose secrets the member supplied. */
  channelNames: string[];
  /** Employees who joined on the member's invitation. One of them could be a second account of the same person. */
  inviteeEmails: string[];
}

export function hasImpact({ conversationCount, appointmentCount, channelNames, inviteeEmails }: MemberImpact): boolean {
  return conversationCount + appointmentCount + channelNames.length + inviteeEmails.length > 0;
}
