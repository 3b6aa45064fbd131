declare module 'tesseract.js-core/*' {
  interface TessBaseAPI {
    Init(dataFolder: string, language: string, engineMode: number): number;
    SetVariable(name: string, value: string): boolean;
    SetPageSegMode(mode: number): void;
    /** Takes the image in the file `/input`. */
    SetImageFile(): number;
    Recognize(monitor: null): number;
    GetTSVText(pageNumber: number): string;
  }

  export default function loadCore(options: { wasmBinary: ArrayBuffer }): Promise<{
    FS: {
      writeFile(path: string, data: Uint8Array, options?: { canOwn: boolean }): void;
      unlink(path: string): void;
    };
    TessBaseAPI: new () => TessBaseAPI;
  }>;
}
