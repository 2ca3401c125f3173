import type { PickedFile } from '../services';
import type { components, paths } from './schema';

export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The route templates that accept method `M`. */
export type Route<M extends Method> = {
  [R in keyof paths]: paths[R] extends Record<M, object> ? R : never;
}[keyof paths];

type Operation<M extends Method, R extends Route<M>> = paths[R][M];

type Content<T, MediaType extends string> = T extends { content: Record<MediaType, infer Body> }
  ? Body
  : undefined;

type RequestContent<Op, MediaType extends string> = 'requestBody' extends keyof Op
  ? Content<Op['requestBody'], MediaType>
  : undefined;

type UrlOptions<Op> = Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'> & { signal?: AbortSignal }
  : never;

type BodyOption<Body> = undefined extends Body ? { body?: Body } : { body: Body };

export type RequestOptions<M extends Method, R extends Route<M>> = UrlOptions<Operation<M, R>> &
  BodyOption<RequestContent<Operation<M, R>, 'application/json'>>;

export type UploadOptions<R extends Route<'post'>> = UrlOptions<Operation<'post', R>> & {
  file: PickedFile;
  fields?: Partial<Omit<RequestContent<Operation<'post', R>, 'multipart/form-data'>, 'file'>>;
};

export type ResponseBody<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { responses: infer Responses }
    ? Content<Responses[keyof Responses & (200 | 201 | 202 | 204)], 'application/json'>
    : never;

/** Makes the options argument optional when none of its fields is required. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

type Call<M extends Method> = <R extends Route<M>>(
  route: R,
  ...options: OptionsArgument<RequestOptions<M, R>>
) => Promise<ResponseBody<M, R>>;

export type Api = { [M in Method]: Call<M> } & {
  upload: <R extends Route<'post'>>(
    route: R,
    options: UploadOptions<R>,
  ) => Promise<ResponseBody<'post', R>>;
  downloadText: <R extends Route<'get'>>(
    route: R,
    ...options: OptionsArgument<RequestOptions<'get', R>>
  ) => Promise<string>;
};
