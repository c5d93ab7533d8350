export interface SignInCodeGenerator {
  generateCode: () => string;
}
