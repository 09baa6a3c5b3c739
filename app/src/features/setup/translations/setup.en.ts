export const setupEn = {
  title: 'First steps',
  progress: '{{doneCount}} of {{stepCount}}',
  resume: 'Resume',
  completed: 'Completed',
  steps: {
    channel: 'Connect your first channel',
    answers: 'Write your answers',
    assistant: 'Allow automatic replies',
    preview: 'Try out a question',
    notifications: 'Allow notifications',
    team: 'Invite your staff',
  },
  hints: {
    awaitingMessage: 'Now write to it as a customer, to see that it works.',
    assistantOff: 'You have approved them. Switch them on for a channel.',
  },
} as const;
