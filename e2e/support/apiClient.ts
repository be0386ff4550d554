import { createReadStream } from 'node:fs'

import type { APIRequestContext } from '@playwright/test'

import type { SampleFile } from './sampleFiles'
import accounts from '../../dev/database/data/accounts.json'
import type {
  ApproveUserRequest,
  AttachmentResponse,
  CreateReportRequest,
  CreateUpdateRequest,
  LoginRequest,
  LoginResponse,
  RegisterRequest,
  ReportPage,
  ReportResponse,
  Role,
  UpdateResponse,
  UpdateUserRequest,
  UserResponse,
} from '../../src/services/api/generated'

type RegisteredUser = UserResponse & Pick<LoginRequest, 'password'>
export type ActiveUser = RegisteredUser & Pick<LoginResponse, 'accessToken'>

type RequestOptions = Parameters<APIRequestContext['fetch']>[1] & { caller?: ActiveUser }

/** Creates a test's data through the real API. A response other than 2xx throws. */
export class ApiClient {
  private registrationCount = 0

  constructor(private readonly context: APIRequestContext) {}

  /** Returns a pending user. */
  async registerUser(overrides: Partial<RegisterRequest> = {}): Promise<RegisteredUser> {
    this.registrationCount += 1
    const data: RegisterRequest = {
      email: `user${this.registrationCount}@example.com`,
      password: accounts.password,
      fullName: `Test User ${this.registrationCount}`,
      companyName: `Test Company ${this.registrationCount}`,
      ...overrides,
    }
    const user = await this.sendRequest<UserResponse>('/auth/register', { data })
    return { ...user, password: data.password }
  }

  /** Returns an approved user, who can be the caller of the other methods. */
  async createUser(role: Role, overrides: Partial<RegisterRequest> = {}): Promise<ActiveUser> {
    const user = await this.registerUser(overrides)
    const data: ApproveUserRequest = { role }
    await this.sendAdminRequest(`/users/${user.id}/approve`, { data })
    return this.logIn(user)
  }

  updateUser(user: UserResponse, data: UpdateUserRequest): Promise<UserResponse> {
    return this.sendAdminRequest(`/users/${user.id}`, { method: 'PATCH', data })
  }

  uploadFile(uploader: ActiveUser, file: SampleFile): Promise<AttachmentResponse> {
    const multipart = { file: createReadStream(file.path), fileName: file.name }
    return this.sendRequest('/files', { caller: uploader, multipart })
  }

  /** Returns the files' storage paths. */
  uploadFiles(uploader: ActiveUser, files: SampleFile[]): Promise<string[]> {
    return Promise.all(files.map(async (file) => (await this.uploadFile(uploader, file)).path))
  }

  createReport(supplier: ActiveUser, overrides: Partial<CreateReportRequest> = {}): Promise<ReportResponse> {
    const data: CreateReportRequest = {
      type: 'fire',
      occurredAt: new Date().toISOString(),
      location: 'Plant 2, paint shop',
      description: 'Fire in the paint shop extraction duct.',
      ...overrides,
    }
    return this.sendRequest('/reports', { caller: supplier, data })
  }

  createUpdate(author: ActiveUser, report: ReportResponse, data: CreateUpdateRequest): Promise<UpdateResponse> {
    return this.sendRequest(`/reports/${report.id}/updates`, { caller: author, data })
  }

  searchReports(reader: ActiveUser, searchTerm: string): Promise<ReportPage> {
    return this.sendRequest('/reports', { caller: reader, method: 'GET', params: { q: searchTerm } })
  }

  getReport(reader: ActiveUser, reportId: string): Promise<ReportResponse> {
    return this.sendRequest(`/reports/${reportId}`, { caller: reader, method: 'GET' })
  }

  private async logIn({ email, password }: LoginRequest): Promise<ActiveUser> {
    const { user, accessToken } = await this.sendRequest<LoginResponse>('/auth/login', { data: { email, password } })
    return { ...user, password, accessToken }
  }

  private async sendAdminRequest<Body>(path: string, options: RequestOptions): Promise<Body> {
    const admin = await this.logIn({ email: accounts.testLogins.admin.email, password: accounts.password })
    return this.sendRequest(path, { ...options, caller: admin })
  }

  private async sendRequest<Body>(path: string, { caller, ...options }: RequestOptions): Promise<Body> {
    const headers = caller && { Authorization: `Bearer ${caller.accessToken}` }
    const response = await this.context.fetch(path, { method: 'POST', headers, failOnStatusCode: true, ...options })
    return response.json()
  }
}
