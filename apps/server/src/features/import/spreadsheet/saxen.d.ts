declare module 'saxen' {
  type OpenTagListener = (
    name: string,
    getAttributes: () => Record<string, string> | false,
    decodeEntities: (text: string) => string,
    isSelfClosing: boolean,
  ) => void;

  export class Parser {
    on(event: 'openTag', listener: OpenTagListener): this;
    on(event: 'closeTag', listener: () => void): this;
    write(xml: string): this;
    end(): void;
  }
}
