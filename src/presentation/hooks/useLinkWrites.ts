import {
  api,
  useCreateLinkMutation,
  useUpdateLinkMutation,
  type Link,
  type NewLinkRequest,
  type PatchedLinkChangesRequest,
} from '../../data/api';
import { useAppDispatch } from '../redux/hooks';

interface LinkWrites {
  createLink(values: NewLinkRequest, idempotencyKey: string): Promise<Link>;
  updateLink(linkId: string, changes: PatchedLinkChangesRequest): Promise<Link>;
}

/** Each write puts the server's answer into the list at once; counting every link takes longer. */
export const useLinkWrites = (): LinkWrites => {
  const dispatch = useAppDispatch();
  const [create] = useCreateLinkMutation();
  const [update] = useUpdateLinkMutation();

  const storeLink = (link: Link): Link => {
    dispatch(
      api.util.updateQueryData('listLinks', undefined, ({ results }) => {
        if (link.isDefault) {
          results.forEach(other => (other.isDefault = false));
        }
        const index = results.findIndex(other => other.id === link.id);
        results[index < 0 ? results.length : index] = link;
      }),
    );
    return link;
  };

  return {
    createLink: (newLinkRequest, idempotencyKey) =>
      create({ newLinkRequest, 'Idempotency-Key': idempotencyKey }).unwrap().then(storeLink),
    updateLink: (linkId, patchedLinkChangesRequest) =>
      update({ linkId, patchedLinkChangesRequest }).unwrap().then(storeLink),
  };
};
