import { useState, type ReactNode } from 'react';
import { CodeStep } from '../components/code-step';
import { EmailStep } from '../components/email-step';
import { clearPendingCode, useSignInStore } from '../services/sign-in.store';

export function SignInScreen(): ReactNode {
  const pendingCode = useSignInStore((state) => state.pendingCode);
  const [previousEmail, setPreviousEmail] = useState('');

  function returnToEmailStep(email: string): void {
    setPreviousEmail(email);
    clearPendingCode();
  }

  if (!pendingCode) return <EmailStep initialEmail={previousEmail} />;
  return <CodeStep {...pendingCode} onBack={() => returnToEmailStep(pendingCode.email)} />;
}
