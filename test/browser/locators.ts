const createLocator = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

// Each takes a page or a locator, and the control's exact accessible name.
export const button = createLocator('button');
export const textbox = createLocator('textbox');
export const group = createLocator('group');
export const checkbox = createLocator('checkbox');
export const radio = createLocator('radio');
export const tab = createLocator('tab');
