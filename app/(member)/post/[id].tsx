// Not on demand: a cached post must open without a connection in a browser too.
export { PostScreen as default } from '@/components/posts/detail/post-screen';
