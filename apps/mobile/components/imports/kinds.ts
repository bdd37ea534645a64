// How each kind of import is named, and where its result can be seen.
export const kindLooks = {
  vehicles: {
    label: 'Vehicles',
    icon: 'car-outline',
    needs: 'Each row needs a plate.',
    href: '/vehicles',
  },
  drivers: {
    label: 'Drivers',
    icon: 'people-outline',
    needs: 'Each row needs a name, a license number and its expiry date.',
    href: '/drivers',
  },
  compliance: {
    label: 'Due dates',
    icon: 'calendar-outline',
    needs: 'Each row needs a vehicle or driver, what is due, and when.',
    href: '/compliance',
  },
} as const;
