import { useNavigation } from '@react-navigation/native';
import { useLoading, useServices } from '../../stores/hooks';
import { TILES } from '../tiles';
import { useHeadline } from './useHeadline';

/** The `props` that every tile takes, with the feed's `latest` row and the start of its spoken `sentence`. */
export function useTile(feedId) {
  const navigation = useNavigation();
  const { manual, toast } = useServices();
  const { headline, sentence, latest, error } = useHeadline(feedId);
  const loading = useLoading(feedId);

  async function onRetry() {
    const [outcome] = await manual.retry(feedId);
    // A row has no room for the cause.
    if (outcome?.error) toast.show(outcome.error.message);
  }

  const { title, icon } = TILES[feedId];
  const onOpen = () => navigation.navigate(feedId);
  return {
    latest,
    sentence,
    props: { testID: `tile-${feedId}`, title, icon, headline, loading, error, onOpen, onRetry },
  };
}
