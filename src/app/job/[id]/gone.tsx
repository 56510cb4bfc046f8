import { useLocalSearchParams } from 'expo-router';
import { HashList } from '@/screens/hash/HashList';

export default function GonePage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HashList id={id} status="gone" />;
}
