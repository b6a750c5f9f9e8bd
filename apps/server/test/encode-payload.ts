export interface EncodedPayload {
  headers: Record<string, string>;
  body: Buffer;
}

/** Encodes a form as multipart, and anything else as JSON. */
export async function encodePayload(payload: object): Promise<EncodedPayload> {
  const encoded = payload instanceof FormData ? new Response(payload) : Response.json(payload);
  return {
    headers: Object.fromEntries(encoded.headers),
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}
