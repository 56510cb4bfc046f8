import { useLocalSearchParams } from 'expo-router';
import { HashList } from '@/screens/hash/HashList';

export default function SkippedPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HashList id={id} status="skipped" />;
}
