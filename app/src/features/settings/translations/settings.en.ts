export const settingsEn = {
  groups: { business: 'Your business', replies: 'Answering customers', team: 'Team and data' },
  descriptions: {
    Profile: 'Name, language, notifications and account',
    BusinessSettings: 'Details, hours and waiting threshold',
    Catalog: 'What you offer, its prices and availability',
    SavedReplies: 'Texts and files that your team sends often',
    Faq: 'Answers that the assistant gives customers',
    Channels: 'Where your customers write to you',
    AiSettings: 'Your approval, and what is sent',
    Team: 'Employees and their permissions',
    Storage: 'Space used, and deleting old files',
    AuditLog: 'Who changed what, and when',
  },
  editName: 'Edit name',
  account: 'Account',
  language: { title: 'Language', restartHint: 'The app restarts when you change it.' },
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
} as const;
