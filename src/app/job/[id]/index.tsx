import { useLocalSearchParams } from 'expo-router';
import { JobScreen } from '@/screens/JobScreen';

export default function JobPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JobScreen id={id} />;
}
