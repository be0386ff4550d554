import { AxiosError, CanceledError, type AxiosRequestConfig, type InternalAxiosRequestConfig } from 'axios'

import { accountRoutes } from './accountRoutes'
import { dashboardRoutes } from './dashboardRoutes'
import { emailCodeRoutes } from './emailCodeRoutes'
import type { Interceptor } from './interceptors'
import { notificationRoutes } from './notificationRoutes'
import { profileRoutes } from './profileRoutes'
import { reportRoutes } from './reportRoutes'
import type { Database, Routes } from './route'

const ROUTES: Routes = {
  ...accountRoutes,
  ...dashboardRoutes,
  ...emailCodeRoutes,
  ...notificationRoutes,
  ...profileRoutes,
  ...reportRoutes,
}
const UUID_PATTERN = /[0-9a-f-]{36}/

export type RouteName =
  | keyof typeof accountRoutes
  | keyof typeof dashboardRoutes
  | keyof typeof emailCodeRoutes
  | keyof typeof notificationRoutes
  | keyof typeof profileRoutes
  | keyof typeof reportRoutes

/** Rejects as axios's XHR adapter does when the request is aborted or exceeds its `timeout`. */
function waitForAbort({ signal, timeout }: AxiosRequestConfig) {
  return new Promise<never>((_resolve, reject) => {
    signal?.addEventListener?.('abort', () => reject(new CanceledError()))
    if (timeout) setTimeout(() => reject(new AxiosError(`timeout=${timeout} exceeded`, AxiosError.ETIMEDOUT)), timeout)
  })
}

/** A stand-in for the server. It has only the rules that the app's behavior depends on. */
export class FakeApi {
  readonly database: Database = {
    users: [],
    reports: [],
    uploads: new Map(),
    usersByAccessToken: new Map(),
    usersByRefreshToken: new Map(),
    usersByPushToken: new Map(),
    notificationRoutes: [],
    passwordsByUserId: new Map(),
    auditEntriesByUserId: new Map(),
    dutyPhoneNumber: null,
    overview: { weeks: [], medianSecondsToAcknowledge: null, medianSecondsToClose: null },
  }
  /** Server time minus device time. */
  clockOffsetMs = 0
  private readonly requests: { routeName: string; params: unknown }[] = []
  private readonly interceptors = new Map<string, Interceptor[]>()

  /** Each interceptor handles one of the route's next requests. */
  interceptNext(routeName: RouteName, ...interceptors: Interceptor[]) {
    this.interceptors.set(routeName, interceptors)
  }

  countRequests(routeName: RouteName) {
    return this.requests.filter((request) => request.routeName === routeName).length
  }

  getLastParams(routeName: RouteName) {
    return this.requests.findLast((request) => request.routeName === routeName)?.params
  }

  expireAccessTokens() {
    this.database.usersByAccessToken.clear()
  }

  async handleRequest(config: InternalAxiosRequestConfig) {
    const { method = '', url = '', params = {}, data, headers } = config
    const routeName = `${method.toUpperCase()} ${url.replace(UUID_PATTERN, ':id')}`
    const handleRoute = ROUTES[routeName]
    if (handleRoute === undefined) throw new Error(`FakeApi has no route for routeName=${routeName}`)
    this.requests.push({ routeName, params })

    const forwardRequest = () =>
      handleRoute({
        database: this.database,
        id: UUID_PATTERN.exec(url)?.[0],
        params,
        // Each route declares its own body type.
        body: (typeof data === 'string' ? JSON.parse(data) : data) as never,
        token: String(headers.Authorization).replace('Bearer ', ''),
      })
    const interceptor = this.interceptors.get(routeName)?.shift()
    const pendingResponse = interceptor ? interceptor(forwardRequest, config) : forwardRequest()
    const { status, text, contentType } = await Promise.race([pendingResponse, waitForAbort(config)])

    const date = new Date(Date.now() + this.clockOffsetMs).toUTCString()
    const response = { status, statusText: '', data: text, headers: { date, 'content-type': contentType }, config }
    if (status >= 400) throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response)
    return response
  }
}
