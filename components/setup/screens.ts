// One door for all three. Code that several on-demand bundles share would load with the first screen.
export { EditProfileScreen } from '@/components/profile-form/edit-profile-screen';
export { AddTypesScreen } from './add-types-screen';
export { SetupScreen } from './setup-screen';
