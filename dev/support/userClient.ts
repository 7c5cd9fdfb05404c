import {randomUUID} from 'node:crypto';
import type {
  Attachment,
  Category,
  CreateTransactionRequest,
  PasswordLogin,
  PaymentMethod,
  SessionTokens,
  Settings,
  Transaction,
  TransactionDetail,
  TransactionPage,
  UpdateSettingsRequest,
  User,
} from '../../src/types/api.generated';
import {ApiClient} from './apiClient';

/** A file in the format that Playwright's file chooser accepts. */
export interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** `category` and `paymentMethod` are names. The category determines the type. */
export type TransactionFields = Partial<CreateTransactionRequest> & {
  category?: string;
  paymentMethod?: string;
};

interface SchoolData {
  settings: Settings;
  categories: Category[];
  paymentMethods: PaymentMethod[];
}

function findByName<Item extends {name: string}>(
  items: Item[],
  name: string,
): Item {
  const item = items.find(candidate => candidate.name === name);
  if (item === undefined) {
    throw new Error(`No category or payment method is named "${name}".`);
  }
  return item;
}

/** The default is an expense of 45.50 under Rent, by Cash, on the school's current date. */
export function buildTransactionRequest(
  {settings, categories, paymentMethods}: SchoolData,
  {
    category = 'Rent',
    paymentMethod = 'Cash',
    ...overrides
  }: TransactionFields = {},
): CreateTransactionRequest {
  const {id: categoryId, type} = findByName(categories, category);
  return {
    client_id: randomUUID(),
    type,
    amount_minor: 4550,
    currency: settings.currency,
    // The Swedish date format is YYYY-MM-DD.
    date: new Date().toLocaleDateString('sv', {timeZone: settings.time_zone}),
    category_id: categoryId,
    payment_method_id: findByName(paymentMethods, paymentMethod).id,
    ...overrides,
  };
}

/** The API client of a signed-in user, with the calls that set up data. */
export class UserClient extends ApiClient {
  readonly user: User;
  readonly refreshToken: string;
  readonly email: string;
  readonly password: string;

  private constructor(
    serverUrl: string,
    login: PasswordLogin,
    tokens: SessionTokens,
  ) {
    super(serverUrl, tokens.access_token);
    this.user = tokens.user;
    this.refreshToken = tokens.refresh_token;
    this.email = login.email;
    this.password = login.password;
  }

  static async signIn(
    serverUrl: string,
    {email, password}: PasswordLogin,
  ): Promise<UserClient> {
    const login = {email, password, device_name: 'iPhone'};
    const tokens = await new ApiClient(serverUrl).post<SessionTokens>(
      '/auth/login',
      login,
    );
    return new UserClient(serverUrl, login, tokens);
  }

  async getSchoolData(): Promise<SchoolData> {
    return {
      settings: await this.get('/settings'),
      categories: await this.get('/categories'),
      paymentMethods: await this.get('/payment-methods'),
    };
  }

  updateSettings(changes: UpdateSettingsRequest): Promise<Settings> {
    return this.patch('/settings', changes);
  }

  async createTransaction(
    fields?: TransactionFields,
  ): Promise<TransactionDetail> {
    return this.post(
      '/transactions',
      buildTransactionRequest(await this.getSchoolData(), fields),
    );
  }

  getTransaction(id: string): Promise<TransactionDetail> {
    return this.get(`/transactions/${id}`);
  }

  /** Returns the first page. */
  async listTransactions(
    filters: Record<string, string> = {},
  ): Promise<Transaction[]> {
    const query = new URLSearchParams(filters).toString();
    return (await this.get<TransactionPage>(`/transactions?${query}`)).items;
  }

  submitTransaction(id: string): Promise<TransactionDetail> {
    return this.post(`/transactions/${id}/submit`);
  }

  approveTransaction(id: string, note?: string): Promise<TransactionDetail> {
    return this.post(`/transactions/${id}/approve`, {note});
  }

  rejectTransaction(id: string, note?: string): Promise<TransactionDetail> {
    return this.post(`/transactions/${id}/reject`, {note});
  }

  /** The transaction must be a draft or rejected. */
  uploadAttachment(
    transactionId: string,
    file: FilePayload,
  ): Promise<Attachment> {
    return this.uploadFile(`/transactions/${transactionId}/attachments`, file);
  }

  uploadFile<Result>(
    path: string,
    {name, mimeType, buffer}: FilePayload,
  ): Promise<Result> {
    const body = new FormData();
    body.append(
      'file',
      new File([new Uint8Array(buffer)], name, {type: mimeType}),
    );
    return this.post(path, body);
  }
}
