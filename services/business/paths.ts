// Each user has their own database and folder, so that a shared phone never mixes their work.

export function databaseName(userId: string): string {
  return `${userId}.db`;
}

export function userFolder(userId: string): string {
  return `users/${userId}`;
}

export function photoPath(userId: string, photoId: string): string {
  return `${userFolder(userId)}/photos/${photoId}.jpg`;
}

/** For what the server can give again: other people's photos, reports and exports. */
export function downloadsFolder(userId: string): string {
  return `${userFolder(userId)}/downloads`;
}
