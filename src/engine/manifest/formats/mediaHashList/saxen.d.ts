// saxen ships no types. This is the part of it that is used.
declare module 'saxen' {
  export type Attributes = () => Record<string, string | undefined>;

  export class Parser {
    on(event: 'openTag', listener: (name: string, attributes: Attributes) => void): this;
    on(event: 'closeTag' | 'text' | 'cdata', listener: (value: string) => void): this;
    on(event: 'error' | 'warn', listener: (error: Error) => void): this;
    write(xml: string): this;
    end(): Error | null;
    stop(): void;
  }
}
