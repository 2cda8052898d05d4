import type { PushPermission } from '../../services/push';
import type { Dependencies } from '../dependencies';
import { api } from './index';

/** The phone's permission as a query, so that it is shared and re-read on each foreground. */
export const { useGetPushPermissionQuery, useRequestPushPermissionMutation } = api
  .enhanceEndpoints({ addTagTypes: ['pushPermission'] })
  .injectEndpoints({
    endpoints: build => ({
      getPushPermission: build.query<PushPermission, void>({
        queryFn: async (_, { extra }) => ({
          data: await (extra as Dependencies).services.push.getPermission(),
        }),
        providesTags: ['pushPermission'],
      }),
      requestPushPermission: build.mutation<PushPermission, void>({
        queryFn: async (_, { extra }) => ({
          data: await (extra as Dependencies).services.push.requestPermission(),
        }),
        invalidatesTags: ['pushPermission'],
      }),
    }),
  });
