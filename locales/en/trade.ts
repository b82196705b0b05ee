export const trade = {
  deal: {
    sale: 'For sale',
    rent: 'For rent',
  },
  category: {
    instrument: 'Instrument',
    accessory: 'Accessory',
  },
  condition: {
    new: 'New',
    used: 'Used',
  },
  state: {
    available: 'Available',
    reserved: 'Reserved',
    sold: 'Sold',
  },
  seller: {
    shop: 'Shop',
    luthier: 'Luthier',
    private: 'Private seller',
  },
  mode: {
    online: 'Online',
    in_person: 'In person',
    both: 'Online or in person',
  },
  per: {
    hour: '/h',
    day: '/day',
    week: '/week',
    month: '/month',
  },
  city: 'City',
  inCity: 'In {{city}}',
  clearFilters: 'Clear filters',
  chat: 'Chat',
  unrated: 'No ratings yet',
} as const;
