// Alert rules.
export { RulesScreen as default } from '@/components/alerts/RulesScreen';
