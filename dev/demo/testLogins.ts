export const testLogins = {
  client: { email: 'ana@example.com', description: 'Regular client' },
  owner: { email: 'owner@example.com', description: 'Owner (staff and admin)' },
  artist: { email: 'maya@example.com', description: 'Artist (staff)' },
};
