import type { Bookmark, User } from '@/shared/api/types';
import { isSameTarget, type BookmarkTarget } from '@/shared/sync/writes';

import type { Catalog } from './catalog/catalog';
import type { Database } from './database';
import { findById } from './errors';

export class FakeBookmarks {
  private readonly database: Database;
  private readonly catalog: Catalog;

  constructor(database: Database, catalog: Catalog) {
    this.database = database;
    this.catalog = catalog;
  }

  getBookmarks(user: User): Bookmark[] {
    return this.database.bookmarksByUserId[user.id] ?? [];
  }

  addBookmark(user: User, { targetType, targetId }: BookmarkTarget): Bookmark {
    const bookmarks = this.getBookmarks(user);
    const existing = bookmarks.find((other) => isSameTarget(other, { targetType, targetId }));
    if (existing) return existing;

    const bookmark = {
      id: crypto.randomUUID(),
      targetType,
      targetId,
      createdAt: new Date().toISOString(),
      video: targetType === 'video' ? findById(this.catalog.videos, targetId) : null,
      article: targetType === 'article' ? findById(this.catalog.articles, targetId) : null,
    };
    this.database.bookmarksByUserId[user.id] = [bookmark, ...bookmarks];
    return bookmark;
  }

  removeBookmark(user: User, target: BookmarkTarget): void {
    const others = this.getBookmarks(user).filter((other) => !isSameTarget(other, target));
    this.database.bookmarksByUserId[user.id] = others;
  }
}
