export type {
  AttachmentKind,
  AttachmentResponse as Attachment,
  DashboardCountsResponse as DashboardCounts,
  ProductionStatus,
  ReportResponse as Report,
  ReportStatus,
  ReportSummaryResponse as ReportSummary,
  ReportType,
  Role,
  TokenPairResponse as TokenPair,
  UpdateResponse as ReportUpdate,
  UserResponse as User,
  UserStatus,
} from './generated'

export type Page<Item> = { items: Item[]; nextCursor: string | null }
