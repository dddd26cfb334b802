import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that define an operation for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type ParameterOptions<Target> = Target extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never;

type BodyOptions<Target> = Target extends { requestBody: { content: infer Content } }
  ? { body: RequestContent<Content> }
  : Target extends { requestBody?: never }
    ? { body?: never }
    : Target extends { requestBody?: { content: infer Content } }
      ? { body?: RequestContent<Content> }
      : never;

type RequestContent<Content> = Content extends { 'application/json': infer Body } ? Body : FormData;

export interface CommonRequestOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** Replaces the default timeout, for uploads. */
  timeoutMs?: number;
  /** For a route that returns an image. */
  responseType?: 'blob';
}

export type RequestOptions<
  Method extends HttpMethod,
  Path extends keyof paths,
> = CommonRequestOptions &
  ParameterOptions<Operation<Method, Path>> &
  BodyOptions<Operation<Method, Path>>;

/** The options argument is optional when the operation has no required parameter or body. */
export type RequestArguments<Options> = CommonRequestOptions extends Options
  ? [options?: Options]
  : [options: Options];

type ResponseContent<Response> = Response extends { content: infer Content }
  ? Content[keyof Content]
  : undefined;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? ResponseContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type ClientMessage = Schemas['ClientMessage'];
export type ServerMessage = Schemas['ServerMessage'];
export type ServerMessageOf<Type extends ServerMessage['type']> = Extract<
  ServerMessage,
  { type: Type }
>;
