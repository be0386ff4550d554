import { generatedApi } from '@/services/api/generated'

export const authApi = generatedApi

export const { useLoginMutation, useRegisterMutation } = authApi
