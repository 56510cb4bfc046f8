import { Article } from '@/screens/settings/Article';

export default function PrivacyPage() {
  return <Article page="privacy" />;
}
