interface FilePart {
  uri: string;
  name: string;
  type: string;
}

/** React Native's XMLHttpRequest streams such a part from disk. The DOM types do not declare it. */
export function appendFilePart(formData: FormData, fieldName: string, part: FilePart): void {
  formData.append(fieldName, part as unknown as Blob);
}
