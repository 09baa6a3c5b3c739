import { CODE_LIFETIME_MIN, getFullGrant, getGrant, getPresetGrant, type Member } from '@tafaddal/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { Stored } from '../../infrastructure/firestore/read';
import { composeMail } from '../../infrastructure/mail/compose-mail';
import { requireUser } from '../../infrastructure/operations/authorize';
import type { MemberTransaction } from '../../infrastructure/operations/context';
import { defineProcedure } from '../../infrastructure/operations/define-operation';
import { issueCode, redeemCode } from '../auth/one-time-code';
import { assertCanOwnAnotherProject } from '../projects/owned-projects';
import { appendAuditEvent } from './append-audit-event';
import { assertIsNotOwner } from './delegation';
import { prepareAccessChange, requireActiveMember } from './membership';

type TransferContext = MemberTransaction & { db: Firestore; input: { memberId: string } };

export const requestOwnershipCode = defineProcedure('requestOwnershipCode', async (context) => {
  const { db, project, caller, mailer } = context;
  const { email, locale } = await requireUser(db, caller.userId);
  const code = await issueCode(context, { email, purpose: `transfer_ownership:${project.id}` });
  const texts = {
    ar: {
      subject: `رمز نقل ملكية ${project.name}`,
      paragraphs: [`اكتب هذا الرمز في التطبيق لنقل ملكية «${project.name}» إلى أحد موظفيك:`],
      footnote: `الرمز صالح لمدة ${CODE_LIFETIME_MIN} دقائق. لا تشاركه مع أحد. إن لم تطلبه فهناك من يستخدم حسابك.`,
    },
    en: {
      subject: `Your code to transfer ownership of ${project.name}`,
      paragraphs: [`Enter this code in the app to make one of your employees the owner of “${project.name}”:`],
      footnote: `It works for ${CODE_LIFETIME_MIN} minutes. Do not share it. If you did not ask for it, someone is using your account.`,
    },
  };
  await mailer.send(composeMail({ to: email, locale, code, ...texts[locale] }));
});

async function requireNextOwner(context: TransferContext): Promise<Stored<Member>> {
  const { db, input, transaction } = context;
  const member = await requireActiveMember(context, input.memberId);
  assertIsNotOwner(member);
  await assertCanOwnAnotherProject(await requireUser(db, member.id, transaction), transaction);
  return member;
}

async function moveOwnership(context: TransferContext): Promise<void> {
  const { project, caller, transaction } = context;
  const nextOwner = await requireNextOwner(context);
  const writePromotion = await prepareAccessChange(context, nextOwner, { ...getFullGrant(), role: 'owner' });
  const writeDemotion = await prepareAccessChange(context, caller, {
    ...getPresetGrant('manager', project.type),
    role: 'employee',
  });
  writePromotion();
  writeDemotion();
  // A project is deleted with its owner's account, and the next owner's is not scheduled for deletion.
  transaction.update(project.ref, { ownerId: nextOwner.id, deletionScheduledAt: null });
  appendAuditEvent(context, {
    type: 'ownership_transferred',
    actorUserId: caller.userId,
    subjectUserId: nextOwner.id,
    before: getGrant(nextOwner),
  });
}

export const transferOwnership = defineProcedure('transferOwnership', async (context) => {
  const { db, input, project, caller } = context;
  const { email } = await requireUser(db, caller.userId);
  // Checked before the code is redeemed, so that an ineligible memberId does not consume it.
  await context.runMutation(requireNextOwner);
  await redeemCode(context, { email, purpose: `transfer_ownership:${project.id}` }, input.code);
  await context.runMutation(moveOwnership);
});
