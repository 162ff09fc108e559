export interface Bookmark {
	id: string;
	mediaId: string;
	name: string;
	timeSec: number;
	createdAt: Date;
}
