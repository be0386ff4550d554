import { generatedApi } from '@/services/api/generated'

export const authApi = generatedApi.enhanceEndpoints({ endpoints: { updateProfile: { invalidatesTags: ['User'] } } })
