import { useLocalSearchParams } from 'expo-router';
import { JobScreen } from '@/screens/job/JobScreen';

export default function JobPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JobScreen id={id} />;
}
