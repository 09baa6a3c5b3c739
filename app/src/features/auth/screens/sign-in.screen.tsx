import { useState, type ReactNode } from 'react';
import { CodeStep } from '../components/code-step';
import { EmailStep } from '../components/email-step';

export function SignInScreen(): ReactNode {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  if (isCodeSent) return <CodeStep email={email} onBack={() => setProgress({ email, isCodeSent: false })} />;
  return (
    <EmailStep initialEmail={email} onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })} />
  );
}
