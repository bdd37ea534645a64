// Preset requirements.
export { PresetsScreen as default } from '@/components/compliance/requirements/PresetsScreen';
