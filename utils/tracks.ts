import type { Picture, Post } from '@tarima/contract';
import { getPictures, getPostTitle } from './posts';

/** One audio file of a post, with what the player and the lock screen show of it. */
export interface Track {
  /** The media id. */
  readonly id: string;
  readonly postId: string;
  readonly url: string;
  readonly durationSeconds: number;
  readonly title: string;
  readonly artist: string;
  readonly cover: Picture | null;
}

/** `defaultTitle` names the tracks of a post that has no text. */
export function buildTracks(post: Post, defaultTitle: string): Track[] {
  const files = post.media.filter((file) => file.type === 'audio');
  const title = getPostTitle(post) || defaultTitle;
  return files.map((file, index) => ({
    id: file.id,
    postId: post.id,
    url: file.url,
    durationSeconds: file.duration_s,
    title: files.length > 1 ? `${index + 1}. ${title}` : title,
    artist: post.author.display_name,
    cover: getPictures(post)[0] ?? post.author.avatar,
  }));
}

/** 185 seconds as "3:05". */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** How much of a track has played, from 0 to 1. */
export function getProgress(positionSeconds: number, durationSeconds: number): number {
  return durationSeconds > 0 ? Math.min(1, positionSeconds / durationSeconds) : 0;
}
