import type { MetaChannelKind } from '@tafaddal/domain';
import type { ScriptedAiResponse } from '../fakes/ai/ai-service';
import type { CustomerMessage, MetaAccount, MetaCustomer, MetaTemplate, SentMessage } from '../fakes/graph/graph-store';
import type { ScriptedGraphResponse } from '../fakes/graph/scripted-response';
import type { CustomerContent } from '../fakes/graph/webhook-sender';
import type { PushNotification } from '../fakes/push-gateway';
import type { RequestFilter } from '../fakes/response-script';
import type { ReceivedMail } from '../fakes/smtp-server';
import type { Fakes } from '../fakes/start-fakes';
import type { StackClient } from '../stack-client';
import { type ChannelSummary, getChatUrl, listChannels } from './channel-directory';

/** The control API of the fakes. Parameters and results cross HTTP as JSON. */
export class ConsoleActions {
  readonly #fakes: Fakes;
  readonly #stack: StackClient;

  constructor(fakes: Fakes, stack: StackClient) {
    this.#fakes = fakes;
    this.#stack = stack;
  }

  listMail(to?: string): ReceivedMail[] {
    return this.#fakes.smtpServer.mails.filter((mail) => !to || mail.to === to);
  }

  listPushNotifications(userId?: string): PushNotification[] {
    return this.#fakes.pushGateway.notifications.filter((notification) => !userId || notification.userId === userId);
  }

  sendPushNotification({ userId, payload }: PushNotification): Promise<void> {
    return this.#fakes.pushGateway.send(userId, payload);
  }

  listChannels(): Promise<ChannelSummary[]> {
    return listChannels(this.#stack);
  }

  getChatUrl(channel: ChannelSummary): Promise<string | undefined> {
    return getChatUrl(this.#stack, channel);
  }

  createAccount(kind: MetaChannelKind, overrides?: Partial<MetaAccount>): MetaAccount {
    return this.#fakes.graphApi.createAccount(kind, overrides);
  }

  createCustomer(accountId: string, overrides?: Partial<MetaCustomer>): MetaCustomer {
    return this.#fakes.graphApi.createCustomer(this.#fakes.graphApi.getAccount(accountId), overrides);
  }

  listCustomers(accountId: string): MetaCustomer[] {
    return [...this.#fakes.graphApi.customers.values()].filter((customer) => customer.accountId === accountId);
  }

  async sendCustomerMessage(customerId: string, content: CustomerContent, sentAt = Date.now()): Promise<void> {
    const { messageId } = await this.#fakes.graphApi.sendCustomerMessage({ id: customerId }, content, new Date(sentAt));
    this.#fakes.graphApi.customerMessages.push({ customerId, messageId, content, sentAt });
  }

  async editLastCustomerMessage(customerId: string, text: string): Promise<void> {
    const message = this.listCustomerMessages(customerId).at(-1);
    if (!message) throw new Error(`customerId=${customerId} has sent no message to edit`);
    await this.#fakes.graphApi.editCustomerMessage({ id: customerId }, message.messageId, text);
    message.content = text;
  }

  changeCustomerNumber(customerId: string): Promise<MetaCustomer> {
    return this.#fakes.graphApi.changeCustomerNumber({ id: customerId });
  }

  sendAutomaticGreeting(customerId: string): Promise<void> {
    return this.#fakes.graphApi.sendProviderAppReply({ id: customerId }, 'أهلاً بك، نرد عليك في أقرب وقت.');
  }

  listCustomerMessages(customerId: string): CustomerMessage[] {
    return this.#fakes.graphApi.customerMessages.filter((message) => message.customerId === customerId);
  }

  listSentMessages(customerId?: string): SentMessage[] {
    return this.#fakes.graphApi.sentMessages.filter((message) => !customerId || message.customerId === customerId);
  }

  setTemplateStatus(accountId: string, status: MetaTemplate['status']): void {
    this.#fakes.graphApi.setTemplateStatus(accountId, status);
  }

  markRead(customerId: string): Promise<void> {
    return this.#fakes.graphApi.markRead({ id: customerId });
  }

  enqueueAiResponse(response: ScriptedAiResponse, filter?: RequestFilter): void {
    this.#fakes.aiService.enqueueResponse(response, filter);
  }

  enqueueSendResponse(response: ScriptedGraphResponse, filter?: RequestFilter): void {
    this.#fakes.graphApi.enqueueResponse(response, filter);
  }
}
