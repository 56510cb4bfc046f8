import { Article } from '@/screens/settings/Article';

export default function AboutPage() {
  return <Article page="about" />;
}
