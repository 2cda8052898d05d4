import { api, useSaveProfileMutation, type ProfileChangesRequest } from '../../data/api';
import { useAppDispatch } from '../redux/hooks';

/** Returns a function that saves profile changes and shows the server's answer at once. */
export const useSaveProfile = (): ((changes: ProfileChangesRequest) => Promise<void>) => {
  const dispatch = useAppDispatch();
  const [saveProfile] = useSaveProfileMutation();
  return async profileChangesRequest => {
    const account = await saveProfile({ profileChangesRequest }).unwrap();
    dispatch(api.util.updateQueryData('getAccount', undefined, () => account));
  };
};
