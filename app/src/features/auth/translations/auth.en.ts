import { DELETION_GRACE_DAYS, CODE_LENGTH, CODE_LIFETIME_MIN, type authErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '@/infrastructure/i18n/translation-types';

export const authEn = {
  brand: {
    headline: 'Every customer conversation in one inbox',
    summary:
      'An Arabic assistant answers at any hour from your own information, and hands over to your team when a customer needs a person.',
    introduction:
      'One inbox for the WhatsApp, Instagram, Messenger and website chats of your shop or clinic, with an assistant that answers in Arabic.',
    question: 'Hello, are you open on Friday?',
    assistant: 'Assistant',
    answer: 'Welcome! Yes, on Friday we are open from 4 to 11 in the evening.',
  },
  email: {
    title: 'Sign in',
    message: 'We will email you a code. No password needed.',
    label: 'Email',
    submit: 'Send code',
    newUserHint: 'New here? The same code creates your account.',
  },
  code: {
    title: 'Check your email',
    message: `We sent a ${CODE_LENGTH}-digit code to\n{{email}}`,
    label: 'Sign-in code',
    hint: `It works for ${CODE_LIFETIME_MIN} minutes. If you cannot find it, look in your spam folder.`,
    incomplete: `Enter all ${CODE_LENGTH} digits.`,
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'We sent you a new code.',
  },
  displayName: {
    title: 'What is your name?',
    message: 'Your team sees it on your replies and in reports.',
    label: 'Your name',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Drafts and unsent messages will be removed from this device.',
  },
  signOutEverywhere: {
    action: 'Sign out everywhere',
    description: 'If a device is lost or someone else has it',
    title: 'Sign out on every device?',
    message:
      'All your devices, including this one, lose access and notifications at once. Their drafts and unsent messages will be removed. If a lost phone can open your email, change that password too.',
  },
  privacyPolicy: 'Privacy policy',
  deletion: {
    action: 'Delete account',
    confirmTitle: 'Delete your account?',
    confirmMessage: `It will be deleted for good after ${DELETION_GRACE_DAYS} days. Until then you can sign in and cancel.`,
    confirm: 'Delete my account',
    ownedProjects: 'Projects deleted with it',
    ownedProjectsDetail: 'With all their conversations, customers, orders and appointments, for the whole team.',
    pendingTitle: 'Your account is scheduled for deletion',
    pendingMessage: 'It will be deleted for good on {{date}}. Cancel before then to keep everything.',
    cancel: 'Cancel deletion',
  },
  errors: {
    code_incorrect: 'That code is not right. Check it and try again.',
    code_expired: 'That code has expired or was already used. Ask for a new one.',
    code_attempts_exceeded: 'Too many wrong tries. Ask for a new code.',
    mail_unavailable: 'We could not send the email. Try again in a moment.',
    grace_period_ended: 'The grace period has ended, so the deletion can no longer be cancelled.',
    account_deletion_pending: 'This account is scheduled for deletion. Cancel the deletion to continue.',
  } satisfies ErrorTranslations<typeof authErrors>,
} as const;
